import { type Bank, FAR_BANK, ISLET, NEAR_BANK } from '@/core/scene/drawing/banks';
import { SUN_X } from '@/core/scene/drawing/drawing';
import type { Bounds, Habitat, MotifArt } from '@/core/scene/motifs/motifArt';
import { getSum } from '@/core/statistics';

/** Where a motif's origin goes. */
export interface Slot {
  x: number;
  y: number;
  scale: number;
  waterline: number;
  /** The bank that the motif stands on, starts from or is seen across. */
  bank?: Bank;
}

export interface Placement {
  art: MotifArt;
  slot: Slot;
}

function createBankSlot(bank: Bank, x: number, elevation: number, scale: number): Slot {
  return { x, y: bank.waterline - elevation, scale, waterline: bank.waterline, bank };
}

function createWaterSlot(x: number, y: number, scale: number): Slot {
  return { x, y, scale, waterline: y };
}

/** Most prominent first. */
const SLOTS: Record<Habitat, Slot[]> = {
  sky: [
    { x: 186, y: 116, scale: 1, waterline: 180 },
    { x: 308, y: 108, scale: 0.8, waterline: 180 },
    { x: 110, y: 96, scale: 0.75, waterline: 180 },
  ],
  hillside: [createWaterSlot(312, 194, 1.05), { ...createWaterSlot(104, 180, 0.95), bank: NEAR_BANK }],
  land: [
    createBankSlot(NEAR_BANK, 108, 14, 1.1),
    createBankSlot(FAR_BANK, 318, 10, 0.76),
    createBankSlot(ISLET, 230, 7, 0.72),
    createBankSlot(NEAR_BANK, 42, 11, 0.8),
  ],
  shore: [
    createBankSlot(NEAR_BANK, 156, 0, 1.05),
    createWaterSlot(404, 236, 1.1),
    createBankSlot(FAR_BANK, 280, 0, 0.66),
  ],
  water: [
    createWaterSlot(228, 218, 1.1),
    createWaterSlot(322, 236, 0.95),
    createWaterSlot(184, 177, 0.6),
    createWaterSlot(84, 256, 0.85),
  ],
};

/** The overlap, in square frame units, that costs as much as moving the first motif to its next slot. */
const TOLERATED_OVERLAP_AREA = 300;

/** Motifs are drawn facing right and lit from the right, so those beyond the sun are flipped. */
function getScaleX({ x, scale }: Slot): number {
  return x > SUN_X ? -scale : scale;
}

export function getSlotTransform(slot: Slot): string {
  return `matrix(${getScaleX(slot)} 0 0 ${slot.scale} ${slot.x} ${slot.y})`;
}

export function getPlacedBounds({ art: { bounds }, slot }: Placement): Bounds {
  const edges = [bounds.left, bounds.right].map((edge) => slot.x + edge * getScaleX(slot));
  return {
    left: Math.min(...edges),
    right: Math.max(...edges),
    top: slot.y + bounds.top * slot.scale,
    bottom: slot.y + bounds.bottom * slot.scale,
  };
}

export function getOverlapArea(a: Bounds, b: Bounds): number {
  const width = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  const height = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
  return Math.max(0, width) * Math.max(0, height);
}

function getLayoutCost(layout: Placement[]): number {
  const allBounds = layout.map(getPlacedBounds);
  const overlapCosts = allBounds.flatMap((bounds, index) =>
    allBounds.slice(0, index).map((other) => (getOverlapArea(bounds, other) / TOLERATED_OVERLAP_AREA) ** 2),
  );
  const rankCosts = layout.map(({ art, slot }, index) => SLOTS[art.habitat].indexOf(slot) / (index * 2 + 1));
  return getSum(overlapCosts) + getSum(rankCosts);
}

/** Compares every assignment of motifs to free slots. `arts` is ordered most prominent first. */
export function placeMotifs(arts: MotifArt[]): Placement[] {
  let layouts: Placement[][] = [[]];
  for (const art of arts) {
    layouts = layouts.flatMap((layout) =>
      SLOTS[art.habitat]
        .filter((slot) => layout.every((placement) => placement.slot !== slot))
        .map((slot) => [...layout, { art, slot }]),
    );
  }
  const costs = layouts.map(getLayoutCost);
  return layouts[costs.indexOf(Math.min(...costs))];
}
