import type {components, paths} from './api.generated';

type Schemas = components['schemas'];

export type Answer = Schemas['Answer'];
export type AreaScore = Schemas['AreaScore'];
export type Assessment = Schemas['Assessment'];
export type Changes = Schemas['Changes'];
export type CheckIn = Schemas['CheckIn'];
export type Content = Schemas['Content'];
export type DataExport = Schemas['Export'];
export type ErrorBody = Schemas['Error'];
export type Lesson = Schemas['Lesson'];
export type LessonBlock = Schemas['LessonBlock'];
export type LessonSummary = Schemas['LessonSummary'];
export type Mutation = Schemas['Mutation'];
export type MutationResult = Schemas['MutationResult'];
export type PathEntry = Schemas['PathEntry'];
export type PushResponse = Schemas['PushResponse'];
export type Question = Schemas['Question'];
export type Section = Schemas['Section'];
export type SectionProgress = Schemas['SectionProgress'];
export type Session = Schemas['Session'];
export type Stage = Schemas['Stage'];
export type User = Schemas['User'];
export type WeeklyHabit = Schemas['WeeklyHabit'];
export type Win = Schemas['Win'];

export type Area = AreaScore['area'];
export type RejectionCode = NonNullable<MutationResult['code']>;

export type MutationOfType<Type extends Mutation['type']> = Extract<
  Mutation,
  {type: Type}
>;

/** A mutation without the fields that are added when it is enqueued. */
export type MutationInput = {
  [Type in Mutation['type']]: Omit<
    MutationOfType<Type>,
    'id' | 'occurredAt' | 'timezone'
  >;
}[Mutation['type']];

/** The JSON body of `POST <Path>`. */
export type RequestBody<Path extends keyof paths> = paths[Path] extends {
  post: {requestBody: {content: {'application/json': infer Body}}};
}
  ? Body
  : never;
