export { AvailabilityScreen as default } from '@/components/reports/AvailabilityScreen';
