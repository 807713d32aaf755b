import type { Article, Category, Item, Short, Test, TestPack } from '@/core/schemas/content';

export interface Content {
  packs: TestPack[];
  articles: Article[];
}

export interface ContentTables {
  tests: Test[];
  categories: Category[];
  items: Item[];
  shorts: Short[];
  articles: Article[];
}

export function flattenContent({ packs, articles }: Content): ContentTables {
  return {
    tests: packs.map(({ test }) => test),
    categories: packs.flatMap(({ categories }) => categories),
    items: packs.flatMap(({ items }) => items),
    shorts: packs.flatMap(({ shorts }) => shorts),
    articles,
  };
}
