export interface ServerObserver<Value> {
  /** Receives server-confirmed values only, never the content of an offline cache. */
  onValue: (value: Value) => void;
  /** The subscription delivers nothing after an error. */
  onError: (error: unknown) => void;
}
