export { ReportScreen as default } from '@/features/payments/earnings/ReportScreen'
