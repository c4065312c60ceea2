export { PortfolioLimitScreen as default } from '@/features/portfolio/PortfolioLimitScreen'
