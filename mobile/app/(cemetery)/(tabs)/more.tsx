export { MoreMenu as default } from '@/components/cemetery/MoreMenu';
