import { getItemId } from '@/core/ids';
import type { Category, Item, Test, TestPack } from '@/core/schemas/content';
import { getKeyedItems, getScoreRange } from '@/core/scoring';
import { getPack } from '@/test/support/packs';

interface PackOutline {
  test?: Partial<Test>;
  /** `bandEdges` are the lower edges of the second and later bands. */
  categories?: (Partial<Category> & { id: string; bandEdges?: number[] })[];
  items: Partial<Item>[];
}

/** A minimal pack for worked examples. Items default to likert5 in the category "t.a". */
export function createPack(outline: PackOutline): TestPack {
  const test: Test = {
    ...getPack('anxiety').test,
    id: 't',
    lead: 'standout',
    itemCount: outline.items.length,
    ...outline.test,
  };
  const items = outline.items.map((item, index): Item => ({
    id: getItemId('t', index + 1),
    testId: 't',
    categoryId: 't.a',
    text: 'Item',
    order: index + 1,
    reverse: false,
    scale: 'likert5',
    ...item,
  }));
  const structures = (outline.categories ?? [{ id: 't.a' }]).map((category) => ({ parts: [], ...category }));
  const categories = structures.map(({ bandEdges = [], ...structure }): Category => {
    const { min, max } = getScoreRange(
      test,
      structure,
      getKeyedItems({ categories: structures, items }, structure.id),
    );
    const bands = [min, ...bandEdges].map((from, index): Category['bands'][number] => ({
      id: `band-${index}`,
      label: `${structure.id} band ${index}`,
      from,
      to: bandEdges[index] ?? max,
      meaning: 'Meaning',
      motifs: ['boat', 'path'],
    }));
    return {
      testId: 't',
      name: structure.id,
      description: 'Description',
      direction: 'neutral',
      evidenceLevel: 'research-based',
      minScore: min,
      maxScore: max,
      bands,
      ...structure,
    };
  });
  return { format: 1, test, categories, items, shorts: [] };
}
