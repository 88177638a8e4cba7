import type {AxiosInstance} from 'axios';
import type {
  OperationRequestBodyMediaContent,
  PathsWithMethod,
  RequiredKeysOf,
  SuccessResponseJSON,
} from 'openapi-typescript-helpers';

import type {paths} from '../../types/api';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

interface RequestOptions {
  /** The values of the route's `{placeholders}`. */
  path?: Record<string, string | number>;
  query?: unknown;
  body?: unknown;
  timeoutMs?: number;
}

type RequestBody<Content> = Content extends {'application/json': infer Body}
  ? Body
  : FormData;

type BodyOption<Operation> = Operation extends {requestBody?: never}
  ? {body?: never}
  : {
      body: RequestBody<
        NonNullable<OperationRequestBodyMediaContent<Operation>>
      >;
    };

/** The `RequestOptions` that the OpenAPI file allows for `Operation`. */
type OperationOptions<Operation> = Operation extends {
  parameters: {path?: unknown; query?: unknown};
}
  ? Pick<Operation['parameters'], 'path' | 'query'> & BodyOption<Operation>
  : never;

/** The options argument, which is optional when none of its fields is required. */
type OptionsArgument<Options> = [RequiredKeysOf<Options>] extends [never]
  ? [options?: Options & RequestOptions]
  : [options: Options & RequestOptions];

type ResponseBody<Operation> = Operation extends {responses: object}
  ? SuccessResponseJSON<Operation>
  : never;

type RequestFunction<RequestMethod extends Method> = <
  Route extends PathsWithMethod<paths, RequestMethod>,
>(
  route: Route,
  ...options: OptionsArgument<OperationOptions<paths[Route][RequestMethod]>>
) => Promise<ResponseBody<paths[Route][RequestMethod]>>;

/** Each method takes a route of the OpenAPI file and resolves to the response body. */
export type ApiClient = {[Name in Method]: RequestFunction<Name>} & {
  axiosInstance: AxiosInstance;
};

/** Wraps `axiosInstance` so that every request is typed by the generated `paths`. */
export function createTypedClient(axiosInstance: AxiosInstance): ApiClient {
  function createRequestFunction(method: Method) {
    return async (route: string, options: RequestOptions = {}) => {
      const {path = {}, query, body, timeoutMs} = options;
      const response = await axiosInstance.request({
        method,
        url: route.replace(/\{(\w+)\}/g, (_placeholder, name: string) =>
          encodeURIComponent(String(path[name])),
        ),
        params: query,
        data: body,
        timeout: timeoutMs,
        // Android rejects a file upload that has axios's default content type.
        headers:
          body instanceof FormData
            ? {'Content-Type': 'multipart/form-data'}
            : {},
      });
      return response.data;
    };
  }

  return {
    get: createRequestFunction('get'),
    post: createRequestFunction('post'),
    put: createRequestFunction('put'),
    patch: createRequestFunction('patch'),
    delete: createRequestFunction('delete'),
    axiosInstance,
  };
}
