export { OwnerList as default } from '@/components/owner/OwnerList';
