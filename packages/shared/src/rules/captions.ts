import { WebVTTParser, type TreeNode, type TreeNodeObjectTagNameWithRt } from 'webvtt-parser';
import entities from 'webvtt-parser/html-entities.json';
import { cleanLine } from '../text/cleanLine';
import { toStrictWebVtt, type Caption } from './webVtt';

/** Such as `{\an8}`, which SubRip files use to place a caption. */
const STYLE_CODE = /\{\\[^{}]*\}/g;

/** The cues of a WebVTT or SubRip file, as plain text. Notes, styles and positions are left out. */
export function parseCaptions(file: string): Caption[] {
  const { cues } = new WebVTTParser(entities).parse(toStrictWebVtt(file));
  return cues.flatMap(({ startTime, endTime, tree }) => {
    const text = tree.children.map(textOf).join('').replace(STYLE_CODE, '');
    const lines = text.split('\n').map(cleanLine).filter(Boolean);
    return lines.length > 0 ? { start: startTime, end: endTime, text: lines.join('\n') } : [];
  });
}

export function captionAt(captions: Caption[], seconds: number): string {
  return captions
    .filter(({ start, end }) => start <= seconds && seconds < end)
    .map(({ text }) => text)
    .join('\n');
}

function textOf(node: TreeNode<TreeNodeObjectTagNameWithRt>): string {
  if (node.type === 'object') return node.children.map(textOf).join('');
  return node.type === 'text' ? node.value : '';
}
