import { deferComponent } from '@/components/deferred/deferComponent';

/** A bottom sheet sized to its content. It is open for as long as it is mounted. */
export const Sheet = deferComponent('DraggableSheet');
