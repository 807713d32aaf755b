import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { SceneDrawing } from '@/components/scene/SceneDrawing';
import { createScene } from '@/test/core/sceneFixtures';

const DETAILED_SCENE = createScene('career', ['lighthouse', 'windmill', 'campfire', 'heron'], true);

function findSvgNodes() {
  return screen.root.findAll(({ type }) => typeof type === 'string' && type.startsWith('RNSVG'));
}

test('a scene with four detailed motifs has fewer than 90 native SVG nodes', () => {
  render(<SceneDrawing scene={DETAILED_SCENE} />);
  expect(findSvgNodes().length).toBeGreaterThan(0);
  expect(findSvgNodes().length).toBeLessThan(90);
});

test('two drawings of one scene share no ids', () => {
  render(
    <View>
      <SceneDrawing scene={DETAILED_SCENE} />
      <SceneDrawing scene={DETAILED_SCENE} />
    </View>,
  );
  const ids = findSvgNodes().flatMap(({ props }) => props.name ?? []);
  expect(ids.length).toBeGreaterThan(0);
  expect(ids).toEqual([...new Set(ids)]);
});
