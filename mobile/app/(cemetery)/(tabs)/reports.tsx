export { ReportsMenu as default } from '@/components/reports/ReportsMenu';
