import {range, sortBy} from 'es-toolkit';
import type {Point, Rect} from '../../../models';
import type {Template} from './template';

/** In smoothed values. Separates a glyph's edge from noise. */
const MIN_EDGE_GRADIENT = 16;
/** About five characters. */
const SEGMENT_WIDTH_PX = 16;
/** Separate a row or a segment of text from a plain shape, which matches in many places. */
const MIN_ROW_EDGE_COUNT = 12;
const MIN_SEGMENT_EDGE_COUNT = 20;
const PROBE_COUNT = 32;

/** The luma difference between the right and the left neighbour of a template pixel. */
export type Probe = Point & {gradient: number};

/** All positions are in template pixels. */
export type TemplateFeatures = {
  /** What remains visible when a header, a sheet or another screen covers the rest. */
  parts: Rect[];
  /** The `parts` that span the width, from top to bottom. */
  rows: Rect[];
  /** The strongest edges, spread over the template, for a fast search. */
  probes: Probe[];
};

export function extractFeatures({
  source,
  box,
  rowStep,
}: Template): TemplateFeatures {
  const {values, width} = source;
  const edges: Probe[] = [];
  const rows: Rect[] = [];
  for (let y = 0; y < box.h - 1; y += rowStep) {
    const previousEdgeCount = edges.length;
    for (let x = 1; x < box.w - 1; x++) {
      const index = (y + 1) * width + x + 1;
      const gradient = values[index + 1] - values[index - 1];
      if (Math.abs(gradient) >= MIN_EDGE_GRADIENT) {
        edges.push({x, y, gradient});
      }
    }
    if (edges.length - previousEdgeCount >= MIN_ROW_EDGE_COUNT) {
      rows.push({x: 0, y, w: box.w, h: 2});
    }
  }
  const parts = [...rows];
  const segmentCount = Math.floor(box.w / SEGMENT_WIDTH_PX);
  const w = box.w / segmentCount;
  for (const x of range(segmentCount).map(index => index * w)) {
    if (
      edges.filter(edge => edge.x >= x && edge.x < x + w).length >=
      MIN_SEGMENT_EDGE_COUNT
    ) {
      parts.push({x, y: 0, w, h: box.h});
    }
  }
  const probes: Probe[] = [];
  edges.forEach((edge, edgeIndex) => {
    const index = Math.floor(
      (edgeIndex * Math.min(PROBE_COUNT, edges.length)) / edges.length,
    );
    if (
      index === probes.length ||
      edge.gradient ** 2 > probes[index].gradient ** 2
    ) {
      probes[index] = edge;
    }
  });
  return {
    parts,
    rows,
    probes: sortBy(probes, [probe => -Math.abs(probe.gradient)]),
  };
}
