import { findNameMismatches } from '../findNameMismatches';

const TYPESCRIPT = `
  export interface SizeRecord {
    width: number;
    /** In degrees. @platform android */
    rotation?: number;
  }
  declare class RulerModule extends NativeModule {
    measure(): Promise<SizeRecord>;
  }
  export const Ruler = requireNativeModule<RulerModule>('Ruler');
`;
const SWIFT = `
  struct SizeRecord: Record { @Field var width: Int = 0 }
  Name("Ruler")
  AsyncFunction("measure") { SizeRecord() }
`;
const KOTLIN = `
  class SizeRecord(@Field val width: Int, @Field val rotation: Int) : Record
  Name("Ruler")
  AsyncFunction<SizeRecord>("measure") { SizeRecord(0, 0) }
`;

it('accepts Swift that omits a field tagged for Android', () => {
  expect(findNameMismatches(TYPESCRIPT, SWIFT, 'ios')).toEqual([]);
});

it('accepts Kotlin that defines every name', () => {
  expect(findNameMismatches(TYPESCRIPT, KOTLIN, 'android')).toEqual([]);
});

it('reports both spellings of a renamed field', () => {
  expect(findNameMismatches(TYPESCRIPT, KOTLIN.replace('rotation', 'angle'), 'android')).toEqual([
    'field SizeRecord.rotation is not defined on android',
    'field SizeRecord.angle on android is not declared',
  ]);
});

it('reports a function that is commented out', () => {
  const swift = SWIFT.replace('AsyncFunction', '// AsyncFunction');
  expect(findNameMismatches(TYPESCRIPT, swift, 'ios')).toEqual([
    'function measure is not defined on ios',
  ]);
});

it('reports a module registered under another name', () => {
  expect(findNameMismatches(TYPESCRIPT, SWIFT.replace('"Ruler"', '"Rule"'), 'ios')).toEqual([
    'module Ruler is not defined on ios',
    'module Rule on ios is not declared',
  ]);
});
