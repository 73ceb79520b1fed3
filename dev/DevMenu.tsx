import { type ReactElement, useState } from "react";
import { Button, Modal, Pressable, ScrollView, Text, TextInput, View } from "react-native";
import tw from "twrnc";

import { DATASET_NAMES } from "./datasets";
import { DEFAULT_OPTIONS, type DevOptions, PURCHASE_OPTIONS } from "./devOptions";

/** The phone's counterpart of the browser's query string. It sits outside the app's providers. */
export function DevMenu({ onApply }: { onApply(options: DevOptions): void }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [options, setOptions] = useState(DEFAULT_OPTIONS);

  function renderChoices<Key extends keyof DevOptions>(
    key: Key,
    values: readonly DevOptions[Key][],
  ): ReactElement {
    return (
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Text style={tw`w-full font-bold text-black`}>{key}</Text>
        {values.map((value) => (
          <Button
            key={String(value)}
            title={String(value ?? "unchanged")}
            color={value === options[key] ? "green" : "gray"}
            onPress={() => setOptions({ ...options, [key]: value })}
          />
        ))}
      </View>
    );
  }

  function applyOptions(): void {
    onApply(options);
    setOptions({ ...options, dataset: undefined, pro: false });
    setIsOpen(false);
  }

  return (
    <>
      <Pressable
        role="button"
        hitSlop={8}
        onPress={() => setIsOpen(true)}
        style={tw`absolute right-0 top-1/2 rounded-l-lg bg-violet-700 px-1 py-3`}
      >
        <Text style={tw`text-xs font-bold text-white`}>DEV</Text>
      </Pressable>
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={tw`bg-white`}
          contentContainerStyle={tw`gap-4 px-4 py-16`}
        >
          <TextInput
            placeholder="today: YYYY-MM-DD"
            placeholderTextColor="gray"
            value={options.today}
            onChangeText={(today) => setOptions({ ...options, today })}
            style={tw`rounded border border-gray-400 p-3 text-black`}
          />
          {renderChoices("dataset", [undefined, ...DATASET_NAMES])}
          {renderChoices("pro", [false, true])}
          {renderChoices("purchase", PURCHASE_OPTIONS)}
          {renderChoices("failWrites", [false, true])}
          <Button title="Apply and restart" onPress={applyOptions} />
          <Button title="Close" color="gray" onPress={() => setIsOpen(false)} />
        </ScrollView>
      </Modal>
    </>
  );
}
