export { RegisterScreen as default } from '@/components/reports/RegisterScreen';
