export { DeletedList as default } from '@/components/deleted/DeletedList';
