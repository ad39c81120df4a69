import type { components } from './api';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type AuthSession = Schemas['AuthSession'];
export type Entitlement = Schemas['Entitlement'];
export type Plan = Schemas['Plan'];
export type User = Schemas['User'];

export type Event = Schemas['Event'];
export type EventCreate = Schemas['EventCreate'];
export type EventUpdate = Schemas['EventUpdate'];

export type Item = Schemas['Item'];
export type ItemCategory = Schemas['ItemCategory'];
export type ItemCreate = Schemas['ItemCreate'];
export type ItemState = Schemas['ItemState'];
export type ItemUpdate = Schemas['ItemUpdate'];

export type Attendee = Schemas['Attendee'];
export type AttendeeCreate = Schemas['AttendeeCreate'];
export type AttendeeUpdate = Schemas['AttendeeUpdate'];

export type LoanAction = Schemas['LoanAction'];
export type LoanEntry = Schemas['LoanEntry'];
export type LoanEntryCreate = Schemas['LoanEntryCreate'];

export type Changes = Schemas['Changes'];
export type ErrorCode = Schemas['ErrorCode'];
export type ApiError = Schemas['ApiError'];

export type AppleSignInRequest = Schemas['AppleSignInRequest'];
export type Credentials = Schemas['LoginRequest'];
export type ResetConfirmRequest = Schemas['ResetConfirmRequest'];

export type AttendeeImportPreview = Schemas['AttendeeImportPreview'];
export type ItemImportPreview = Schemas['ItemImportPreview'];
export type ImportColumn = Schemas['ImportColumn'];
export type ImportField = Schemas['ImportField'];
export type SkippedRow = Schemas['SkippedRow'];
