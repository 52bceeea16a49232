import { type LucideIcon, Pencil, Plus, SearchX, Trash2 } from 'lucide-react';
import { type ReactNode, useState } from 'react';

import type { QueryState } from 'src/api/queryState';
import { normalizeSearchText } from 'src/utils/text';
import { Button, IconButton } from 'web/components/Button';
import { ConfirmDialog } from 'web/components/ConfirmDialog';
import { DataTable, type TableColumn } from 'web/components/DataTable';
import { EmptyState } from 'web/components/EmptyState';
import type { FieldDefinitions } from 'web/components/forms/fields';
import { FormDialog } from 'web/components/forms/FormDialog';
import { QueryBoundary } from 'web/components/QueryBoundary';
import { SearchField } from 'web/components/SearchField';
import { useToast } from 'web/components/Toast';

/** What calling an RTK Query mutation's trigger returns. */
export interface MutationCall {
  unwrap(): Promise<unknown>;
}

interface ResourceTableProps<Data, Row, CreateValues, UpdateValues> {
  /** The singular in lower case: "holiday". */
  noun: string;
  pluralNoun?: string;
  icon: LucideIcon;
  emptyMessage: string;
  query: QueryState<Data>;
  selectRows: (data: Data) => readonly Row[];
  columns: readonly TableColumn<Row>[];
  getKey: (row: Row) => string;
  /** Names the row in button labels and dialogs. */
  getName: (row: Row) => string;
  /** Filters, shown beside the search field. */
  filters?: ReactNode;
  hasSearch?: boolean;
  create?: {
    fields: FieldDefinitions<CreateValues>;
    description?: string;
    submitLabel?: string;
    initialValues?: Partial<NoInfer<CreateValues>>;
    save: (values: CreateValues) => MutationCall;
  };
  update?: {
    fields: FieldDefinitions<UpdateValues>;
    description?: string;
    /** Defaults to the row's properties of the same names. */
    getValues?: (row: Row) => Partial<NoInfer<UpdateValues>>;
    save: (values: UpdateValues, row: Row) => MutationCall;
  };
  remove?: {
    /** Defaults to "Delete". */
    verb?: string;
    consequence: string;
    successMessage?: string;
    isAllowed?: (row: Row) => boolean;
    save: (row: Row) => MutationCall;
  };
  /** Lets the page move its filters to where the saved row is. */
  onSaved?: (values: NoInfer<CreateValues | UpdateValues>) => void;
  renderExtraActions?: (row: Row) => ReactNode;
}

type OpenDialog<Row> = { type: 'create' } | { type: 'update' | 'remove'; row: Row };

/** The desk's one table: search, add, edit and delete, with every state. */
export function ResourceTable<
  Data,
  Row extends object,
  CreateValues extends object,
  UpdateValues extends object,
>(props: ResourceTableProps<Data, Row, CreateValues, UpdateValues>): ReactNode {
  const {
    noun,
    pluralNoun = `${noun}s`,
    columns,
    getName,
    hasSearch = true,
    create,
    update,
    remove,
  } = props;
  const showToast = useToast();
  const [searchText, setSearchText] = useState('');
  const [dialog, setDialog] = useState<OpenDialog<Row>>();
  const closeDialog = (): void => setDialog(undefined);
  const removeVerb = remove?.verb ?? 'Delete';

  async function finishCall(call: MutationCall, message: string): Promise<void> {
    await call.unwrap();
    closeDialog();
    showToast(message);
  }

  async function finishSave(
    call: MutationCall,
    values: CreateValues | UpdateValues,
  ): Promise<void> {
    await finishCall(call, `Saved the ${noun}.`);
    props.onSaved?.(values);
  }

  function renderActions(row: Row): ReactNode {
    return (
      <>
        {props.renderExtraActions?.(row)}
        {update && (
          <IconButton
            icon={Pencil}
            label={`Edit ${getName(row)}`}
            onClick={() => setDialog({ type: 'update', row })}
          />
        )}
        {remove && (remove.isAllowed?.(row) ?? true) && (
          <IconButton
            icon={Trash2}
            label={`${removeVerb} ${getName(row)}`}
            onClick={() => setDialog({ type: 'remove', row })}
          />
        )}
      </>
    );
  }

  function renderRows(rows: readonly Row[]): ReactNode {
    if (rows.length === 0) {
      return (
        <EmptyState icon={props.icon} title={`No ${pluralNoun}`} message={props.emptyMessage} />
      );
    }
    const searchKey = normalizeSearchText(searchText);
    const matchingRows = rows.filter((row) =>
      columns.some(({ getText }) => normalizeSearchText(getText(row) ?? '').includes(searchKey)),
    );
    if (matchingRows.length === 0) {
      return (
        <EmptyState icon={SearchX} title="No matches" message={`No ${noun} has “${searchText}”.`}>
          <Button onClick={() => setSearchText('')}>Clear the search</Button>
        </EmptyState>
      );
    }
    return (
      <DataTable
        key={searchKey}
        label={`List of ${pluralNoun}`}
        columns={columns}
        rows={matchingRows}
        getKey={props.getKey}
        renderActions={renderActions}
      />
    );
  }

  return (
    <>
      {(hasSearch || props.filters || create) && (
        <div className="row toolbar">
          {hasSearch && <SearchField label="Search" value={searchText} onChange={setSearchText} />}
          {props.filters}
          {create && (
            <Button variant="primary" icon={Plus} onClick={() => setDialog({ type: 'create' })}>
              Add {noun}
            </Button>
          )}
        </div>
      )}
      <QueryBoundary query={props.query}>
        {(data) => renderRows(props.selectRows(data))}
      </QueryBoundary>
      {create && dialog?.type === 'create' && (
        <FormDialog
          title={`Add ${noun}`}
          description={create.description}
          fields={create.fields}
          submitLabel={create.submitLabel}
          initialValues={create.initialValues}
          onSubmit={(values) => finishSave(create.save(values), values)}
          onClose={closeDialog}
        />
      )}
      {update && dialog?.type === 'update' && (
        <FormDialog
          title={`Edit ${getName(dialog.row)}`}
          description={update.description}
          fields={update.fields}
          initialValues={update.getValues?.(dialog.row) ?? dialog.row}
          onSubmit={(values) => finishSave(update.save(values, dialog.row), values)}
          onClose={closeDialog}
        />
      )}
      {remove && dialog?.type === 'remove' && (
        <ConfirmDialog
          title={`${removeVerb} ${getName(dialog.row)}?`}
          message={remove.consequence}
          confirmLabel={removeVerb}
          onConfirm={() =>
            finishCall(remove.save(dialog.row), remove.successMessage ?? `Deleted the ${noun}.`)
          }
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
