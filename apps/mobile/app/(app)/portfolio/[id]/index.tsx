export { PortfolioViewerScreen as default } from '@/features/portfolio/PortfolioViewerScreen'
