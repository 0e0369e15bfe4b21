export interface Success<Value> {
  ok: true;
  value: Value;
}

export interface Failure<ErrorCode> {
  ok: false;
  error: ErrorCode;
}

export type Result<Value, ErrorCode> = Success<Value> | Failure<ErrorCode>;
