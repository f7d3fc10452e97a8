// The platform's PDF view, on react-native-pdf. It counts pages from 1, and loads the file again
// whenever a native prop changes, so none ever does.
import { useImperativeHandle, useRef, useState } from "react";
import { Platform } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";

import { useTheme } from "@/hooks/useTheme";
import type { ReaderProps } from "@/types/device";

import { uriOf } from "./places";

const FIT_WIDTH = 0;
const MAX_SCALE = 5;

/** iOS goes back to a `page` prop each time the view is resized, as it is by the keyboard. */
const OPENS_AT_PAGE = Platform.OS === "android";

export function Reader({ ref, path, startPage, onPage, onScale, onError }: ReaderProps) {
  const view = useRef<PdfRef>(null);
  // Android paints a clear ground white, and the pages would have no edges.
  const style = { flex: 1, backgroundColor: useTheme().colors.desk };
  const [{ page, ...opening }] = useState({
    source: { uri: uriOf(path) },
    page: startPage + 1,
    style,
  });
  useImperativeHandle(ref, () => ({ goTo: (index) => view.current?.setPage(index + 1) }), []);
  return (
    <Pdf
      ref={view}
      {...opening}
      page={OPENS_AT_PAGE ? page : 1}
      onLoadComplete={() => OPENS_AT_PAGE || view.current?.setPage(page)}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      enableDoubleTapZoom
      renderActivityIndicator={() => <></>}
      onPageChanged={(shown) => onPage(shown - 1)}
      onScaleChanged={onScale}
      onError={() => onError()}
    />
  );
}
