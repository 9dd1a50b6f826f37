export const scan = {
  torch: 'Torch',
  turnTorchOn: 'Turn torch on',
  turnTorchOff: 'Turn torch off',
  manualHint: 'It is printed under the QR.',
  typeCode: 'Type code',
  checking: 'Checking…',
  cameraOffTitle: 'Camera is turned off',
  allowCamera: 'Allow camera',
  openSettings: 'Open Settings',
  codeRequired: 'Enter the code printed under the QR.',
  vehicle: {
    prompt: 'Point at the vehicle’s tag',
    codeLabel: 'Tag code',
    codeExample: '7K4M-92QD',
    manualTitle: 'Type the tag code',
    unexpectedKind: 'That is an arm code. Scan a vehicle tag.',
    cameraPurpose:
      'Fillgate needs the camera to read the QR tag on a vehicle. Turn it on in Settings, or type the code printed under the QR.',
  },
  arm: {
    prompt: 'Point at the arm’s code',
    codeLabel: 'Arm code',
    codeExample: 'ATX1-8MB2',
    manualTitle: 'Type the arm code',
    unexpectedKind: 'That is a vehicle tag. Scan an arm code.',
    cameraPurpose:
      'Fillgate needs the camera to read the QR code on a dispenser arm. Turn it on in Settings, or type the code printed under the QR.',
  },
}
