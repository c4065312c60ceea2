export { PhotoCaptureScreen as default } from '@/features/photos/PhotoCaptureScreen'
