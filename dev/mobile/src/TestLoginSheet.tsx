import { Avatar } from '@/components/Shared/Avatar';
import { RowCard } from '@/components/Shared/Card';
import { TextField } from '@/components/Shared/Field';
import { IconTile } from '@/components/Shared/IconTile';
import { Row } from '@/components/Shared/Row';
import { Sheet, type SheetProps } from '@/components/Shared/Sheet';

const DEMO_USER_NAMES = ['Ananya Rao', 'Rohan Mehta', 'Meera Iyer'];

interface TestLoginSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'onClosed'> {
  onSelectName: (name: string) => void;
  onSelectGoogle: () => void;
}

function generateUserName(): string {
  return `Kavya ${Date.now().toString(36).toUpperCase()}`;
}

export function TestLoginSheet({
  onSelectName,
  onSelectGoogle,
  ...sheetProps
}: TestLoginSheetProps) {
  return (
    <Sheet title="Test logins" {...sheetProps}>
      <RowCard>
        {DEMO_USER_NAMES.map((name, index) => (
          <Row
            key={name}
            hasChevron
            title={name}
            subtitle="Flat 402, the demo household"
            leading={<Avatar name={name} colorIndex={index} size={40} />}
            onPress={() => onSelectName(name)}
          />
        ))}
        <Row
          hasChevron
          title="New user"
          subtitle="No household yet"
          leading={<IconTile icon="person-add-outline" />}
          onPress={() => onSelectName(generateUserName())}
        />
        <Row
          hasChevron
          title="Real Google account"
          subtitle="Needs a phone and client ids"
          leading={<IconTile icon="logo-google" />}
          onPress={onSelectGoogle}
        />
      </RowCard>
      <TextField
        label="Any other name"
        returnKeyType="go"
        onSubmitEditing={(event) => onSelectName(event.nativeEvent.text)}
      />
    </Sheet>
  );
}
