import BottomSheet from '@gorhom/bottom-sheet';

import { SheetBackground } from './SheetBackground';
import { SheetGrabber } from './SheetGrabber';

/** The library's BottomSheet with the app's background and grabber, sized by its `snapPoints`. */
export function AppBottomSheet(sheetProps) {
  return (
    <BottomSheet
      enableDynamicSizing={false}
      backgroundComponent={SheetBackground}
      handleComponent={SheetGrabber}
      // By default the library exposes the whole sheet to screen readers as one slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      {...sheetProps}
    />
  );
}
