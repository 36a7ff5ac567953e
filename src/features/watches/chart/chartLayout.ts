export const PLOT_HEIGHT = 124;

/** The space on each side of the plot, for dots and strokes on its edge. */
export const PLOT_MARGIN = 8;

/** The space left of the plot, for the value axis' labels. */
export const VALUE_AXIS_WIDTH = 44;

/** Axis labels have fixed slots. The chart's summary gives the same facts at any text size. */
export const MAX_LABEL_FONT_SCALE = 1.15;
