import type {RecognizedLine, Rect, SpokenSegment} from '../../models';
import type {VideoMetadata} from '../../services/interfaces';
import {unionRects} from '../../services/video/rects';

// The recording that every fake describes: five list screens, each left by a tap on a row.

export type CannedScreen = {
  title: string;
  rows: string[];
  pressedRowIndex?: number;
};

export const CANNED_SCREENS: CannedScreen[] = [
  {
    title: 'Account',
    rows: [
      'maya@example.com',
      'Profile',
      'Notifications',
      'Billing',
      'Security',
      'Language',
      'Devices',
      'Help',
    ],
    pressedRowIndex: 3,
  },
  {
    title: 'Billing',
    rows: ['Plan', 'Payment method', 'Invoices', 'Tax details', 'Credits'],
    pressedRowIndex: 1,
  },
  {
    title: 'Payment method',
    rows: [
      'Bank transfer',
      'Gift balance',
      'Wallet',
      'History',
      'Default card',
      'Call +1 415 555 0142',
      'Limits',
      'Refunds',
    ],
    pressedRowIndex: 4,
  },
  {
    title: 'Default card',
    rows: ['Visa', '4242 4242 4242 4242', 'Nickname', 'Save'],
    pressedRowIndex: 3,
  },
  {
    title: 'Card saved',
    rows: [
      'Next invoice',
      'Receipts',
      'Reminders',
      'Spending report',
      'Team access',
      'Support',
      'Close',
    ],
  },
];

export const CANNED_SCREEN_DURATION_MS = 3000;

export const CANNED_METADATA: VideoMetadata = {
  durationMs: CANNED_SCREENS.length * CANNED_SCREEN_DURATION_MS,
  width: 780,
  height: 1688,
  hasAudio: true,
};

/** The start of an MP4 file. The fakes accept any file with an `ftyp` box as the canned recording. */
export const CANNED_VIDEO_CONTENT = '\0\0\0\u0010ftypisom\0\0\0\0';

export const CANNED_TRANSCRIPT: SpokenSegment[] = [
  {startMs: 600, endMs: 2600, text: 'um so first we open the billing page'},
  {startMs: 3800, endMs: 5700, text: 'Choose how the workspace pays.'},
  {startMs: 6400, endMs: 8700, text: 'If it fails, call me on 617-555-0164.'},
];

const PAGE_MARGIN = 0.08;
const FIRST_ROW_Y = 0.18;
const ROW_HEIGHT = 0.07;

export function getScreenIndex(atMs: number): number {
  return Math.min(
    Math.floor(atMs / CANNED_SCREEN_DURATION_MS),
    CANNED_SCREENS.length - 1,
  );
}

export function getRowRect(rowIndex: number): Rect {
  return {
    x: PAGE_MARGIN / 2,
    y: FIRST_ROW_Y + rowIndex * ROW_HEIGHT,
    w: 1 - PAGE_MARGIN,
    h: ROW_HEIGHT,
  };
}

/** Lays `text` out in a monospaced font whose advance is 0.6 of `height`. */
function createLine(text: string, y: number, height: number): RecognizedLine {
  const advance =
    (0.6 * height * CANNED_METADATA.height) / CANNED_METADATA.width;
  const words = [...text.matchAll(/\S+/g)].map(match => ({
    text: match[0],
    rect: {
      x: PAGE_MARGIN + match.index * advance,
      y,
      w: match[0].length * advance,
      h: height,
    },
  }));
  return {
    text,
    rect: words.map(word => word.rect).reduce(unionRects),
    confidence: 0.98,
    words,
  };
}

export function getScreenLines({title, rows}: CannedScreen): RecognizedLine[] {
  return [
    createLine(title, 0.1, 0.034),
    ...rows.map((row, index) =>
      createLine(row, getRowRect(index).y + 0.025, 0.02),
    ),
  ];
}
