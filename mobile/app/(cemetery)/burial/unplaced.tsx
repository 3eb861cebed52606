export { UnplacedList as default } from '@/components/burial/UnplacedList';
