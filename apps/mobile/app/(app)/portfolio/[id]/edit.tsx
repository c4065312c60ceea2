export { PortfolioEditorScreen as default } from '@/features/portfolio/PortfolioEditorScreen'
