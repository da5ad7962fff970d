from dataclasses import dataclass


@dataclass(frozen=True)
class RoomView:
    """The camera of a room and the floor rectangle that receives rugs. Positions are meters."""

    camera_location: tuple[float, float, float]
    camera_yaw_degrees: float
    focal_length_ratio: float  # Focal length divided by image height.
    horizon_ratio: float  # Horizon row divided by image height.
    rug_area_far_center: tuple[float, float]
    rug_area_size_cm: tuple[int, int]  # Extent along x, then along y.
