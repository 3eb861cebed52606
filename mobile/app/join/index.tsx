export { PasteLinkForm as default } from '@/components/team/PasteLinkForm';
