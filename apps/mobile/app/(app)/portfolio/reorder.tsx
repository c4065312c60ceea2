export { PortfolioReorderScreen as default } from '@/features/portfolio/PortfolioReorderScreen'
