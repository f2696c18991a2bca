import type { Size } from '../ui/useLayoutSize';
import type { ChildMetrics } from './useChildMetrics';

const PHONE_BAR_HEIGHT = 68;
const EXIT_CONTROL_WIDTH = 144;

export interface Frame extends Size {
  left: number;
  top: number;
}

type MenuLayout = Record<
  'notNow' | 'done' | 'exit' | 'bar' | 'back' | 'next' | 'title' | 'pager',
  Frame
>;

interface Options {
  area: Size;
  metrics: ChildMetrics;
  hasPageButtons: boolean;
  hasExitControl: boolean;
}

/** Positions the parts of the menu. No frame depends on the section or the picks, so none moves. */
export function getMenuLayout(options: Options): MenuLayout {
  const header = getHeaderFrames(options);
  const top = header.bar.top + header.bar.height + options.metrics.gap;
  const body = options.metrics.isLandscape
    ? getLandscapeFrames(options, top)
    : getPortraitFrames(options, top);
  return { ...header, ...body };
}

function getHeaderFrames(options: Options): Pick<MenuLayout, 'notNow' | 'done' | 'exit' | 'bar'> {
  const { margin, gap, isPhone, isLandscape } = options.metrics;
  const [notNow, middle, done] = splitButtonRow(options, margin);
  if (isPhone && !isLandscape) {
    const top = middle.top + middle.height + gap;
    const bar = {
      left: margin,
      top,
      width: options.area.width - 2 * margin,
      height: PHONE_BAR_HEIGHT,
    };
    return { notNow, done, exit: middle, bar };
  }
  const exitWidth = options.hasExitControl ? EXIT_CONTROL_WIDTH : 0;
  const bar = { ...middle, left: middle.left + exitWidth, width: middle.width - exitWidth };
  return { notNow, done, exit: { ...middle, width: exitWidth }, bar };
}

type BodyFrames = Pick<MenuLayout, 'back' | 'next' | 'title' | 'pager'>;

/** Back and Next flank the title, which leaves the full width to the foods. */
function getPortraitFrames(options: Options, top: number): BodyFrames {
  const { area, metrics, hasPageButtons } = options;
  const [back, middle, next] = splitButtonRow(options, top + metrics.gap / 2);
  const title = hasPageButtons
    ? middle
    : { ...middle, left: metrics.margin, width: area.width - 2 * metrics.margin };
  const pagerTop = title.top + title.height;
  return {
    back,
    next,
    title,
    pager: { left: 0, top: pagerTop, width: area.width, height: area.height - pagerTop },
  };
}

/** Back and Next flank the foods, halfway down. */
function getLandscapeFrames(options: Options, top: number): BodyFrames {
  const { area, metrics, hasPageButtons } = options;
  const left = hasPageButtons ? metrics.margin + metrics.button.width : 0;
  const title = {
    left,
    top,
    width: area.width - 2 * left,
    height: metrics.fontSizes.heading * 1.25,
  };
  const pager = { ...title, top: top + title.height, height: area.height - top - title.height };
  const [back, , next] = splitButtonRow(
    options,
    pager.top + (pager.height - metrics.button.height) / 2,
  );
  return { back, next, title, pager };
}

/** Returns a button at each side of the screen, and the frame between them. */
function splitButtonRow({ area, metrics }: Options, top: number): [Frame, Frame, Frame] {
  const { margin, gap, button } = metrics;
  const middleLeft = margin + button.width + gap;
  return [
    { left: margin, top, ...button },
    { left: middleLeft, top, width: area.width - 2 * middleLeft, height: button.height },
    { left: area.width - margin - button.width, top, ...button },
  ];
}
