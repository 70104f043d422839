// React Native's own XMLHttpRequest and FormData, over a native side that never opens a socket.
// Import it before axios, which looks for both when it loads.
import { SERVER_HEADER } from '@care/contract';
import { File } from 'expo-file-system';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import FormData from 'react-native/Libraries/Network/FormData';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

Object.assign(globalThis, { FormData, XMLHttpRequest });

export const nativeHttp = {
  /** Gets each request, and resolves to `{ status, body, type?, foreign? }`. A foreign reply is not our server's. */
  serve: null,
};

const lowerCased = headers =>
  Object.fromEntries(
    (Array.isArray(headers) ? headers : Object.entries(headers)).map(
      ([name, value]) => [name.toLowerCase(), value],
    ),
  );

async function answer(
  id,
  { method, url, headers, data, responseType, incrementalUpdates, timeout },
) {
  const emit = (event, ...details) =>
    DeviceEventEmitter.emit(event, [id, ...details]);
  try {
    const reply = await nativeHttp.serve({
      method,
      url,
      timeout,
      // ProgressRequestBody.kt counts each byte twice.
      reportSent: (bytes, total) =>
        emit(
          'didSendNetworkData',
          Platform.OS === 'android' ? 2 * bytes : bytes,
          total,
        ),
      headers: lowerCased(headers),
      body: data.string && JSON.parse(data.string),
      parts: data.formData?.map(part => ({
        headers: lowerCased(part.headers),
        content: new File(part.uri).textSync(),
      })),
    });
    const { status, body, type = 'application/json' } = reply;
    const bytes = Buffer.from(reply.type ? body : JSON.stringify(body));
    const replyHeaders = {
      'Content-Type': type,
      ...(!reply.foreign && { [SERVER_HEADER]: '1' }),
    };
    emit('didReceiveNetworkResponse', status, replyHeaders, url);
    // As on both systems: progress comes only on request, and then text comes in pieces and not whole.
    const isText = responseType === 'text';
    const { length } = bytes;
    if (incrementalUpdates && isText)
      emit('didReceiveNetworkIncrementalData', String(bytes), length, length);
    else {
      if (incrementalUpdates)
        emit('didReceiveNetworkDataProgress', length, length);
      emit('didReceiveNetworkData', bytes.toString(isText ? 'utf8' : 'base64'));
    }
    emit('didCompleteNetworkResponse', '', false);
  } catch (error) {
    emit('didCompleteNetworkResponse', error.message, false);
  }
}

let lastId = 0;
NativeModules.Networking.sendRequest.mockImplementation(
  Platform.select({
    ios(request, onId) {
      onId(++lastId);
      void answer(lastId, request);
    },
    android: (
      method,
      url,
      id,
      headers,
      data,
      responseType,
      incrementalUpdates,
      timeout,
    ) =>
      void answer(id, {
        method,
        url,
        headers,
        data,
        responseType,
        incrementalUpdates,
        timeout,
      }),
  }),
);

// An answer ends any outage that a test has caused, so that no probe outlives the test.
afterEach(() =>
  jest
    .requireActual('../../../src/services/device')
    .device.reachability.watch(async () => {}),
);
