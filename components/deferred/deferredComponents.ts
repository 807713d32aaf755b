// Components that need a large library and are on no launch screen. They share one module because
// Expo would move a library that two dynamic imports have in common back into the launch scripts.
export { AreaPicker } from '@/components/guide/AreaPicker';
export { DraggableSheet } from '@/components/kit/DraggableSheet';
export { ShareSheet } from '@/components/painting/ShareSheet';
export { ZoomablePicture } from '@/components/painting/ZoomablePicture';
export { GoalEditor } from '@/components/plan/editor/GoalEditor';
export { ArticleBody } from '@/components/read/ArticleBody';
export { CarouselWarmUp } from '@/components/shorts/CarouselWarmUp';
export { ShortsViewer } from '@/components/shorts/ShortsViewer';
