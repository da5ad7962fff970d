import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

export const TOPICS_DIRECTORY = path.resolve('e2e/screenshots');
export const OUTPUT_DIRECTORY = path.resolve(process.env.SCREENSHOT_DIRECTORY ?? 'screenshots');

/** Heights of the phones that have these widths, in points. */
export const VIEWPORT_HEIGHTS: Record<string, number> = { 320: 640, 390: 844, 430: 932 };

export interface Selection {
  topics: string[];
  themes: string[];
  widths: string[];
  /** A regular expression for state names. */
  statePattern: string;
}

function listTopics(): string[] {
  return readdirSync(TOPICS_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'));
}

/** Reads the repeatable `--topic`, `--theme` and `--width`, and `--state`. The default is all. */
export function parseSelection(args: string[]): Selection {
  const { values } = parseArgs({
    args,
    options: {
      topic: { type: 'string', multiple: true, default: listTopics() },
      theme: { type: 'string', multiple: true, default: ['dark', 'light'] },
      width: { type: 'string', multiple: true, default: Object.keys(VIEWPORT_HEIGHTS) },
      state: { type: 'string', default: '' },
    },
  });
  return {
    topics: values.topic,
    themes: values.theme,
    widths: values.width,
    statePattern: values.state,
  };
}

/** Lists every combination; each one gets a contact sheet. */
export function listCaptureSets({ topics, themes, widths }: Selection) {
  return topics.flatMap((topic) =>
    themes.flatMap((theme) => widths.map((width) => ({ topic, theme, width }))),
  );
}

export type CaptureSet = ReturnType<typeof listCaptureSets>[number];

export function getScreenshotPath({ topic, theme, width }: CaptureSet, stateName: string): string {
  return path.join(OUTPUT_DIRECTORY, topic, `${stateName}-${theme}-${width}.png`);
}
