import fc from 'fast-check';

import { priceShifts, sortShifts, sumShifts } from 'src/features/timebook/pricedShifts';
import { PROPERTY_OPTIONS, timebookArbitrary } from 'src/testing/shiftArbitrary';
import { createShift, tables } from 'src/testing/timebookFixtures';

import { decodeCsv } from './decodeCsv';
import { createTimebookCsv } from './exportCsv';
import { listNewShifts, previewImport } from './importPreview';

function exportAndImport(shifts) {
  const bytes = new TextEncoder().encode(createTimebookCsv(shifts, tables));
  const options = {
    tables,
    today: '2027-01-01',
    existingShifts: [],
    remainingShiftCount: Infinity,
  };
  return listNewShifts(previewImport(decodeCsv(bytes), options));
}

test('the export has a BOM, the eight columns and decimal hours', () => {
  const shift = createShift({ terminalId: 'husky', minutes: 440, notes: 'Rain, then wind' });

  expect(createTimebookCsv([shift], tables)).toBe(
    '\uFEFFdate,shift,job_code,terminal,ship,hours,ot_hours,notes\r\n' +
      '2026-10-14,Day,X,Husky,,7.3333,0,"Rain, then wind"\r\n',
  );
});

test('a replaced base rate adds the base_rate column', () => {
  expect(createTimebookCsv([createShift({ baseRateCents: 4414 })], tables)).toContain(
    'notes,base_rate\r\n2026-10-14,Day,X,,,8,0,,44.14\r\n',
  );
});

test('a note of several lines that starts like a formula is escaped', () => {
  expect(createTimebookCsv([createShift({ notes: '=1+1\nlate' })], tables)).toContain(
    `,"'=1+1\nlate"`,
  );
});

test('export then import returns the same shifts, whatever the notes contain', () => {
  const property = fc.property(timebookArbitrary, (shifts) => {
    const expectedInputs = sortShifts(shifts).map((shift) => ({ ...shift, id: undefined }));

    expect(exportAndImport(shifts)).toEqual(expectedInputs);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('export then import returns the same totals', () => {
  const sumTimebook = (shifts) => sumShifts(priceShifts(shifts, tables, true));
  const property = fc.property(timebookArbitrary, (shifts) => {
    expect(sumTimebook(exportAndImport(shifts))).toEqual(sumTimebook(shifts));
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
