import type { Notice } from 'src/api/generated';
import { selectPayTables } from 'src/features/referenceData/referenceDataSelectors';
import { useAppSelector } from 'src/hooks/redux';

export function useNoticeTerminalName({ terminalId }: Notice): string | undefined {
  const { terminalsById } = useAppSelector(selectPayTables);
  return terminalId === null ? undefined : terminalsById.get(terminalId)?.name;
}
