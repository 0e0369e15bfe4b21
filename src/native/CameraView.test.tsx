import { render } from '@testing-library/react-native';
import {
  Camera,
  useCameraDevice,
  useCameraDevices,
  useObjectOutput,
} from 'react-native-vision-camera';

import { CameraView } from './CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
  useCameraDevice: jest.fn(),
  useCameraDevices: jest.fn(),
  useObjectOutput: jest.fn(),
}));

const BACK_CAMERA = { id: 'back' };
const FRONT_CAMERA = { id: 'front' };
const OBJECT_OUTPUT = { id: 'objects' };
const props = { isActive: true, onScan: jest.fn(), onError: jest.fn() };
const cameraMock = Camera as unknown as jest.Mock;
const useObjectOutputMock = useObjectOutput as jest.Mock;

function setCameras(cameras: object[]): void {
  (useCameraDevices as jest.Mock).mockReturnValue(cameras);
  (useCameraDevice as jest.Mock).mockReturnValue(cameras.find((item) => item === BACK_CAMERA));
}

function emitObjects(objects: object[]): void {
  useObjectOutputMock.mock.lastCall[0].onObjectsScanned(objects);
}

beforeEach(() => {
  jest.clearAllMocks();
  useObjectOutputMock.mockReturnValue(OBJECT_OUTPUT);
  setCameras([FRONT_CAMERA, BACK_CAMERA]);
});

test('passes its props and the object output to the back camera', () => {
  render(<CameraView {...props} isActive={false} />);

  expect(cameraMock.mock.lastCall[0]).toMatchObject({
    device: BACK_CAMERA,
    isActive: false,
    outputs: [OBJECT_OUTPUT],
    onError: props.onError,
  });
});

test('uses another camera if there is no back camera', () => {
  setCameras([FRONT_CAMERA]);

  render(<CameraView {...props} />);

  expect(cameraMock.mock.lastCall[0].device).toBe(FRONT_CAMERA);
});

test('renders no preview until the cameras have loaded', () => {
  setCameras([]);

  render(<CameraView {...props} />);

  expect(cameraMock).not.toHaveBeenCalled();
});

test('scans for QR codes only', () => {
  render(<CameraView {...props} />);

  expect(useObjectOutputMock.mock.lastCall[0].types).toEqual(['qr']);
});

test('keeps the identity of the types between renders', () => {
  const { rerender } = render(<CameraView {...props} />);

  rerender(<CameraView {...props} isActive={false} />);

  const [[firstOptions], [secondOptions]] = useObjectOutputMock.mock.calls;
  expect(secondOptions.types).toBe(firstOptions.types);
});

test('reports the text of each decoded code', () => {
  render(<CameraView {...props} />);

  emitObjects([{ value: 'first' }, { value: undefined }, { value: 'second' }]);

  expect(props.onScan).toHaveBeenCalledWith(['first', 'second']);
});

test('ignores a frame without a decoded code', () => {
  render(<CameraView {...props} />);

  emitObjects([{ value: undefined }]);

  expect(props.onScan).not.toHaveBeenCalled();
});
