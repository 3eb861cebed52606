export { AttentionScreen as default } from '@/components/attention/AttentionScreen';
