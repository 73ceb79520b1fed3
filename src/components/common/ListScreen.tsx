import type { ReactElement } from "react";

import { ScreenFrame, type ScreenFrameProps } from "./ScreenFrame";
import { ScreenList, type ScreenListProps } from "./ScreenList";

type ListScreenProps<Item> = Omit<ScreenFrameProps, "variant"> &
  Omit<ScreenListProps<Item>, "hasFooter">;

/** A screen whose main content is one virtualised list. */
export function ListScreen<Item>({
  header,
  footer,
  errorMessage,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  return (
    <ScreenFrame header={header} footer={footer} errorMessage={errorMessage}>
      <ScreenList {...listProps} hasFooter={Boolean(footer)} />
    </ScreenFrame>
  );
}
