/** For a text input whose long text wraps, but whose return key adds no line break. */
export const WRAPPING_LINE_PROPS = {
  multiline: true,
  submitBehavior: 'blurAndSubmit',
  enterKeyHint: 'done',
};
