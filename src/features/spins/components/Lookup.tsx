import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, type TextInputProps } from 'react-native';

import { Button } from 'src/components/Button';
import { EmptyState } from 'src/components/EmptyState';
import type { IconComponent } from 'src/components/Icon';
import { QueryBoundary } from 'src/components/QueryBoundary';
import { ScrollContent } from 'src/components/ScrollContent';
import { SearchField } from 'src/components/SearchField';
import { Skeleton } from 'src/components/Skeleton';
import { Column, Row } from 'src/components/Stack';
import { Text } from 'src/components/Text';
import { selectProfile } from 'src/features/profile/profileState';
import { useAppSelector } from 'src/hooks/redux';
import { spacing } from 'src/theme/tokens';

interface LookupProps<Result> {
  inputProps: TextInputProps & { placeholder: string };
  introduction: { icon: IconComponent; title: string; message: string };
  getInputError: (text: string) => string | undefined;
  onSearch: (text: string) => void;
  result: { data?: Result; error?: unknown; isLoading: boolean };
  children: (result: Result, searchedText: string) => ReactNode;
}

/** Searches on submit and not on each key, because look-ups are rate limited. */
export function Lookup<Result>(props: LookupProps<Result>): ReactNode {
  const { inputProps, introduction, getInputError, onSearch, result, children } = props;
  const ownNumber = useAppSelector(selectProfile)?.workNumber;
  const [text, setText] = useState('');
  const [inputError, setInputError] = useState<string>();
  const [searchedText, setSearchedText] = useState<string | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setInputError(undefined);
    if (newText === '') setSearchedText(null);
  }

  function submitSearch(newText: string): void {
    const error = getInputError(newText.trim());
    setText(newText);
    setInputError(error);
    if (error) return;
    Keyboard.dismiss();
    setSearchedText(newText.trim());
    onSearch(newText.trim());
  }

  return (
    <ScrollContent>
      <Row gap="sm" align="stretch">
        <Column fill>
          <SearchField
            {...inputProps}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={() => submitSearch(text)}
          />
        </Column>
        <Button isCompact label="Find" onPress={() => submitSearch(text)} style={styles.button} />
      </Row>
      {inputError ? (
        <Text role="alert" variant="caption" color="danger">
          {inputError}
        </Text>
      ) : null}
      {searchedText === null ? (
        <EmptyState
          {...introduction}
          secondaryAction={
            ownNumber
              ? { label: 'Look up my number', onPress: () => submitSearch(ownNumber) }
              : undefined
          }
        />
      ) : (
        <QueryBoundary
          query={{
            currentData: result.data,
            error: result.error,
            isFetching: result.isLoading,
            refetch: () => onSearch(searchedText),
          }}
          skeleton={<Skeleton rowCount={3} />}
        >
          {(data) => children(data, searchedText)}
        </QueryBoundary>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.lg } });
