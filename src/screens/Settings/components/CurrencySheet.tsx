import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { Banner, Button, Sheet } from "../../../components/common";
import { useAsyncAction } from "../../../hooks/useAsyncAction";
import { getSettings } from "../../../store/selectors";
import { saveSettings } from "../../../store/settingsActions";
import { useStore, useStoreState } from "../../../store/StoreContext";
import { CurrencyList } from "../../shared/CurrencyList";

export function CurrencySheet({ onClose }: { onClose(): void }): ReactElement {
  const store = useStore();
  const savedCurrency = useStoreState(getSettings).currency;
  const [currency, setCurrency] = useState(savedCurrency);
  const { errorMessage, runAction } = useAsyncAction();

  function selectCurrency(code: string): void {
    Keyboard.dismiss();
    setCurrency(code);
  }

  const confirmation = currency !== savedCurrency && (
    <>
      <Banner
        variant="warning"
        message={`Nothing is converted: your amounts keep their numbers and are shown in ${currency}.`}
      />
      <Button
        label={`Change to ${currency}`}
        onPress={() => runAction(() => saveSettings(store, { currency }).then(onClose))}
      />
    </>
  );

  return (
    <Sheet
      variant="search"
      title="Currency"
      errorMessage={errorMessage}
      footer={confirmation}
      onClose={onClose}
    >
      <CurrencyList selectedCode={currency} onSelect={selectCurrency} />
    </Sheet>
  );
}
