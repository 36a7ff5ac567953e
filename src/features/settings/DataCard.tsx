import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useExportData } from '../../queries/useExportData';
import { AlertText } from '../../ui/AlertText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { RootNavigation } from '../../ui/routes';
import { Text } from '../../ui/Text';

export function DataCard({ onDeleteAll }: { onDeleteAll: () => void }): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const exportData = useExportData();
  return (
    <Card title="Your data">
      <Text>It stays on this phone. An export is a full backup that you can import again.</Text>
      <Button
        variant="secondary"
        title="Export all data as CSV"
        isDisabled={exportData.isPending}
        onPress={exportData.mutate}
      />
      {exportData.isError && (
        <AlertText>Couldn't export your data. It is all still here, so try again.</AlertText>
      )}
      <Button
        variant="secondary"
        title="Import data"
        onPress={() => navigation.navigate('Import')}
      />
      <Button variant="destructive" title="Delete all data" onPress={onDeleteAll} />
    </Card>
  );
}
