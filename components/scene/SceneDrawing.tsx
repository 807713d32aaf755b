import { memo, type ReactElement, useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, RadialGradient, Stop, Use } from 'react-native-svg';

import {
  FLIP_TRANSFORM,
  formatPaint,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  getGradients,
  getMirrorTransform,
  getShapes,
  type Gradient,
  type Shape,
} from '@/core/scene/drawing/drawing';
import { drawScene } from '@/core/scene/drawScene';
import { getSceneKey, type Scene } from '@/core/scene/scene';

interface SceneDrawingProps {
  scene: Scene;
  /** The size and position of the drawing. Without it, the drawing fills its parent. */
  style?: StyleProp<ViewStyle>;
}

export function renderGradient(gradient: Gradient, idPrefix: string): ReactElement {
  const id = idPrefix + gradient.id;
  const stops = gradient.stops.map(({ offset, color, opacity }) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  return gradient.kind === 'radial' ? (
    <RadialGradient key={id} id={id}>
      {stops}
    </RadialGradient>
  ) : (
    <LinearGradient
      key={id}
      id={id}
      gradientUnits="userSpaceOnUse"
      x1={0}
      x2={0}
      y1={gradient.top}
      y2={gradient.bottom}
    >
      {stops}
    </LinearGradient>
  );
}

export function renderShapes(shapes: Shape[], idPrefix: string): ReactElement[] {
  return shapes.map(({ path, paint, opacity, strokeWidth, transform }, index) => {
    const color = formatPaint(paint, idPrefix);
    return strokeWidth ? (
      <Path
        key={index}
        d={path}
        transform={transform}
        fill="none"
        stroke={color}
        strokeOpacity={opacity}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
      />
    ) : (
      <Path key={index} d={path} transform={transform} fill={color} fillOpacity={opacity} />
    );
  });
}

const SceneSvg = memo(
  function SceneSvg({ scene }: { scene: Scene }): ReactElement {
    // On the web, SVG ids are global to the page, which also holds the drawings of hidden screens.
    const idPrefix = useId();
    const drawing = drawScene(scene);
    return (
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox={`0 0 ${FRAME_WIDTH} ${FRAME_HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
      >
        <Defs>{getGradients(getShapes(drawing)).map((gradient) => renderGradient(gradient, idPrefix))}</Defs>
        <G transform={drawing.isFlipped ? FLIP_TRANSFORM : undefined}>
          {drawing.layers.map(({ waterline }, index) =>
            waterline === undefined ? null : (
              <Use
                key={index}
                href={`#${idPrefix}layer-${index}`}
                transform={getMirrorTransform(waterline)}
              />
            ),
          )}
          {renderShapes(drawing.water, idPrefix)}
          {drawing.layers.map(({ shapes }, index) => (
            <G key={index} id={`${idPrefix}layer-${index}`}>
              {renderShapes(shapes, idPrefix)}
            </G>
          ))}
        </G>
      </Svg>
    );
  },
  (previous, next) => getSceneKey(previous.scene) === getSceneKey(next.scene),
);

/** Fills its box like `cover`, and redraws only when the scene's key changes. The caller supplies the spoken label. */
export function SceneDrawing({ scene, style = StyleSheet.absoluteFill }: SceneDrawingProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <SceneSvg scene={scene} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
