import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

/** Reads the queries under a key again whenever the screen is shown. The key must keep its identity between renders. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      void client.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }, [client, queryKey]),
  );
}
