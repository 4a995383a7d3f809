import type { LibraryItem } from '@mendalong/shared/contracts/library';
import { useNavigation } from '@react-navigation/native';

export function useOpenItem(): (item: LibraryItem) => void {
  const navigation = useNavigation();
  return ({ id, kind }) => navigation.navigate('LibraryItem', { itemId: id, kind });
}
