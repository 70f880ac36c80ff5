import { type ReactElement, useState } from 'react';

import { type IconName, IconTile, OptionRow, Row, RowGroup, Sheet } from '@/components/ui';

interface ChoiceSettingRowProps<Value extends string> {
  icon: IconName;
  title: string;
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceSettingRow<Value extends string>(props: ChoiceSettingRowProps<Value>): ReactElement {
  const { icon, title, labels, value, onChange } = props;
  const [isChoosing, setIsChoosing] = useState(false);

  function selectOption(option: Value): void {
    setIsChoosing(false);
    if (option !== value) onChange(option);
  }

  return (
    <>
      <Row
        leading={<IconTile icon={icon} />}
        title={title}
        caption={labels[value]}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet visible={isChoosing} title={title} onDismiss={() => setIsChoosing(false)}>
        <RowGroup>
          {(Object.keys(labels) as Value[]).map((option) => (
            <OptionRow
              key={option}
              title={labels[option]}
              isSelected={option === value}
              onPress={() => selectOption(option)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
}
