/** The chart's rows from top to bottom, and the column of its heart-rate labels, in dp. */
export const MARKER_ROW_HEIGHT = 24;
export const PLOT_HEIGHT = 168;
export const SPAN_ROW_HEIGHT = 24;
export const TIME_ROW_HEIGHT = 22;
export const AXIS_COLUMN_WIDTH = 28;
