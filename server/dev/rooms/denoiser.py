"""Open Image Denoise, through its C API."""

import ctypes
from pathlib import Path

import numpy as np

from kargha.scenes.geometry import FloatArray

OIDN_DEVICE_TYPE_CPU = 1
OIDN_FORMAT_FLOAT3 = 3


def denoise_pass(pass_directory: Path, prefix: str, oidn_library: Path) -> FloatArray:
    """Run the RT filter on the color pass of `prefix`, with its albedo and normal as guides."""
    oidn = ctypes.CDLL(str(oidn_library))
    oidn.oidnNewDevice.restype = oidn.oidnNewFilter.restype = ctypes.c_void_p
    device = ctypes.c_void_p(oidn.oidnNewDevice(OIDN_DEVICE_TYPE_CPU))
    oidn.oidnSetDeviceInt(device, b"numThreads", 2)
    oidn.oidnSetDeviceBool(device, b"setAffinity", False)
    oidn.oidnCommitDevice(device)
    denoise_filter = ctypes.c_void_p(oidn.oidnNewFilter(device, b"RT"))
    images: dict[bytes, FloatArray] = {
        name.encode(): np.load(pass_directory / f"{prefix}-{name}.npy")
        for name in ("color", "albedo", "normal")
    }
    images[b"output"] = np.empty_like(images[b"color"])
    for slot, pixels in images.items():
        layout = map(ctypes.c_size_t, (pixels.shape[1], pixels.shape[0], 0, 0, 0))
        oidn.oidnSetSharedFilterImage(
            denoise_filter, slot, ctypes.c_void_p(pixels.ctypes.data), OIDN_FORMAT_FLOAT3, *layout
        )
    oidn.oidnSetFilterBool(denoise_filter, b"hdr", True)
    oidn.oidnCommitFilter(denoise_filter)
    oidn.oidnExecuteFilter(denoise_filter)
    message = ctypes.c_char_p()
    if error_code := oidn.oidnGetDeviceError(device, ctypes.byref(message)):
        raise RuntimeError(
            f"OIDN failed for prefix={prefix!r}: code={error_code}, message={message.value!r}"
        )
    oidn.oidnReleaseFilter(denoise_filter)
    oidn.oidnReleaseDevice(device)
    return images[b"output"]
