import { CATALOG } from '@/data/catalog/catalog';
import type { CatalogEntry } from '@/data/catalog/CatalogEntry';
import type { Demo, DemosBySlug } from '../Demo';
import { CORE_DEMOS } from './core';
import { LEGS_DEMOS } from './legs';
import { PULL_DEMOS } from './pull';
import { PUSH_DEMOS } from './push';

export type CatalogDemo = CatalogEntry & Demo;

const DEMOS: DemosBySlug = { ...PUSH_DEMOS, ...PULL_DEMOS, ...LEGS_DEMOS, ...CORE_DEMOS };

export const DEMO_SLUGS = Object.keys(DEMOS);

export function getDemo(slug: string): CatalogDemo {
  const entry = CATALOG.find((candidate) => candidate.slug === slug);
  if (!entry) throw new Error(`The catalog has no entry with slug "${slug}"`);
  const demo = DEMOS[slug];
  if (!demo)
    throw new Error(`No demo is registered for slug "${slug}" in exercises/${entry.category}`);
  return { ...entry, ...demo };
}
