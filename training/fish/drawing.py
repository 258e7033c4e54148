"""Procedurally drawn fish, hands and markers for the training composites."""

import cv2
import numpy as np
from scipy.interpolate import PchipInterpolator

from fish.annotation import FishAnnotation, snap_endpoints

CANVAS_WIDTH, CANVAS_HEIGHT = 720, 480
DRAWN_FISH_LENGTH = 640
SKIN_COLORS = np.array([(235, 185, 165), (215, 150, 130), (190, 130, 100), (130, 85, 65)])
BALL_COLORS = [(245, 130, 25), (205, 225, 60)]


def to_canvas_points(points):
    return (np.asarray(points) * DRAWN_FISH_LENGTH + (40, CANVAS_HEIGHT / 2)).astype(np.int32)


def sample_color(rng, minimum, maximum):
    return np.clip(rng.uniform(minimum, maximum) + rng.normal(0, 25, 3) + (0, 5, -15), 0, 255)


def build_fin_polygon(rng, edge, start, end, height):
    positions = np.linspace(start, end, 17)
    heights = height * np.sin(np.linspace(0, 1, 17) ** rng.uniform(0.4, 1) * 2.9) ** 0.6
    heights[1::2] *= rng.choice([1, 0.8])
    rim = np.column_stack([positions + np.abs(heights) * 0.6, edge(positions) + heights])
    base = np.column_stack([positions, edge(positions) * 0.8])
    return np.vstack([rim, base[::-1]])


def build_tail_polygon(rng, peduncle_half_depth):
    across = np.linspace(-1, 1, 17)
    fork_depth = rng.uniform(-0.05, 0.11)
    rim_x = 1 - max(fork_depth, 0) + fork_depth * np.abs(across) ** rng.uniform(1, 2)
    rim_x += across * rng.normal(0, 0.008)
    rim = np.column_stack([rim_x, across * rng.uniform(0.08, 0.15)])
    base = np.column_stack([np.full(17, 0.81), across * peduncle_half_depth])
    return np.vstack([rim, base[::-1]])


def draw_skin(rng, half_depth):
    rows = (np.arange(CANVAS_HEIGHT) - CANVAS_HEIGHT / 2) / DRAWN_FISH_LENGTH / half_depth
    colors = [sample_color(rng, 30, 100), sample_color(rng, 90, 180), sample_color(rng, 190, 240)]
    gradient = np.column_stack([np.interp(rows, (-1, 0, 1), stops) for stops in zip(*colors)])
    skin = np.repeat(gradient[:, None], CANVAS_WIDTH, axis=1).astype(np.uint8)
    markings, dark_color = skin.copy(), (colors[0] * 0.6).tolist()
    for position in np.linspace(0.3, 0.75, rng.choice([0, 5, 7])):
        center = to_canvas_points((position, -0.04)).tolist()
        cv2.ellipse(markings, center, (11, 55), 0, 0, 360, dark_color, -1, cv2.LINE_AA)
    spot_centers = rng.uniform((0.2, -0.15), (0.8, 0.04), (rng.choice([0, 70]), 2))
    for center in to_canvas_points(spot_centers):
        cv2.circle(markings, center.tolist(), int(rng.integers(2, 7)), dark_color, -1, cv2.LINE_AA)
    if rng.random() < 0.6:
        for x in range(200, 580, 12):
            for y in range(x // 12 % 2 * 6, CANVAS_HEIGHT, 12):
                cv2.ellipse(markings, (x, y), (7, 7), 0, -80, 80, dark_color, 1, cv2.LINE_AA)
    opacity = rng.uniform(0.2, 0.8)
    skin = cv2.addWeighted(markings, opacity, skin, 1 - opacity, 0)

    head_landmarks = [(0.15, 0), (0.08, -0.02), (0, 0), (0.08, 0.02)]
    gill, eye, lip, jaw = to_canvas_points(head_landmarks).tolist()
    cv2.ellipse(skin, gill, (55, 65), 0, -65, 70, dark_color, 2, cv2.LINE_AA)
    cv2.line(skin, lip, jaw, dark_color, 2, cv2.LINE_AA)
    cv2.circle(skin, eye, 11, sample_color(rng, 150, 240).tolist(), -1, cv2.LINE_AA)
    cv2.circle(skin, eye, 7, (15, 15, 15), -1, cv2.LINE_AA)
    return skin


def draw_fish(rng):
    """Returns the annotation of an illustrated fish with a random shape and coloring."""
    half_depth, peduncle_half_depth = rng.uniform(0.08, 0.17), rng.uniform(0.03, 0.05)
    knots = (0, 0.02, 0.14, rng.uniform(0.3, 0.43), 0.62, 0.79, 0.84)
    half_depths = [0.006, *(half_depth * np.array([0.2, rng.uniform(0.6, 0.75), 1, 0.75]))]
    half_depths = np.array(half_depths + [peduncle_half_depth] * 2)
    back, belly = PchipInterpolator(knots, -half_depths), PchipInterpolator(knots, half_depths)
    fin_polygons = [
        build_fin_polygon(rng, back, rng.uniform(0.26, 0.38), 0.52, -rng.uniform(0.03, 0.1)),
        build_fin_polygon(rng, back, rng.uniform(0.5, 0.66), 0.71, -rng.uniform(0.02, 0.09)),
        build_fin_polygon(rng, belly, 0.31, 0.37, rng.uniform(0.03, 0.09)),
        build_fin_polygon(rng, belly, 0.59, 0.7, rng.uniform(0.04, 0.09)),
        build_tail_polygon(rng, peduncle_half_depth),
    ]

    fin_color = sample_color(rng, 50, 160)
    image = np.full((CANVAS_HEIGHT, CANVAS_WIDTH, 3), fin_color, np.uint8)
    matte, body_mask = np.zeros((2, CANVAS_HEIGHT, CANVAS_WIDTH), np.uint8)
    for polygon in map(to_canvas_points, fin_polygons):
        cv2.fillPoly(matte, [polygon], 255)
        if rng.random() < 0.2:
            cv2.fillPoly(image, [polygon], rng.normal((195, 95, 50), 15).tolist())
        for rim_point, base_point in zip(polygon[:17].tolist(), polygon[::-1].tolist()):
            cv2.line(image, rim_point, base_point, (fin_color * 0.65).tolist(), 1, cv2.LINE_AA)

    positions = np.linspace(0, knots[-1], 90)
    upper_edge = np.column_stack([positions, back(positions)])
    lower_edge = np.column_stack([positions, belly(positions)])
    cv2.fillPoly(body_mask, [to_canvas_points(np.vstack([upper_edge, lower_edge[::-1]]))], 255)
    cv2.copyTo(draw_skin(rng, half_depth), body_mask, image)
    pectoral_fin = to_canvas_points([(0.24, 0.03), (0.36, 0.02), (0.34, 0.08), (0.24, 0.05)])
    cv2.fillPoly(image, [pectoral_fin], fin_color.tolist(), cv2.LINE_AA)

    cv2.fillPoly(body_mask, [to_canvas_points(fin_polygons[-1])], 255)
    if rng.random() < 0.5:
        gape = rng.uniform(0.005, 0.025)
        open_mouth = to_canvas_points([(-0.01, -gape), (0.05, 0.01), (-0.01, gape * rng.random())])
        cv2.fillPoly(body_mask, [open_mouth], 0)
    snout, tail = snap_endpoints(body_mask, *to_canvas_points([(0, 0), (1, 0)]))
    return FishAnnotation(image, body_mask, matte | body_mask, snout, tail)


def sample_skin_color(rng):
    if rng.random() < 0.12:
        return rng.uniform(10, 200, 3)  # A glove.
    return rng.choice(SKIN_COLORS) * rng.uniform(0.7, 1.08) + rng.normal(0, 5, 3)


def draw_capsule(image, start, end, thickness, color):
    """Draws a round-ended line shaded like a cylinder; a sphere when `start` equals `end`."""
    for thickness_ratio, brightness in ((1, 0.62), (0.88, 0.8), (0.68, 0.92), (0.4, 1)):
        highlight_offset = (1 - thickness_ratio) * thickness * 0.15
        endpoints = np.rint(np.array([start, end]) - highlight_offset).astype(int).tolist()
        line_width = max(1, round(thickness * thickness_ratio))
        shade = (np.asarray(color) * brightness).tolist()
        cv2.line(image, *endpoints, shade, line_width, cv2.LINE_AA)


def draw_fingers(rng, image, fingertip, direction, finger_width, color):
    """Draws one to four fingers that point along the unit vector `direction`."""
    sideways = np.array([-direction[1], direction[0]])
    spacing = finger_width * rng.uniform(0.9, 1.3)
    for finger_index in range(rng.choice([1, 3, 4, 4])):
        tip = fingertip + sideways * spacing * (finger_index - 1.5)
        tip = tip + direction * finger_width * rng.normal(0, 0.35)
        knuckle = tip - (direction * 3.5 + sideways * rng.normal(0, 0.25)) * finger_width
        draw_capsule(image, knuckle, tip, finger_width, color)


def draw_ball(rng, image, center, diameter):
    color = np.array(BALL_COLORS[rng.integers(2)]) * rng.uniform(0.7, 1)
    draw_capsule(image, center, center, diameter, color)


def render_bar():
    """Returns the printed bar at one pixel per millimeter."""
    bar = np.full((60, 250), 255, np.uint8)
    dictionary = cv2.aruco.getPredefinedDictionary(cv2.aruco.DICT_APRILTAG_36h11)
    for tag_id, center_x in enumerate((30, 125, 220)):
        bar[8:52, center_x - 22 : center_x + 22] = dictionary.generateImageMarker(tag_id, 44)
    return cv2.cvtColor(cv2.blur(bar, (2, 2)), cv2.COLOR_GRAY2RGB)


BAR_IMAGE = render_bar()


def draw_bar(rng, image, center, length):
    bar_center = (125, 30)
    transform = cv2.getRotationMatrix2D(bar_center, rng.normal(0, 35), length / 250)
    transform[:, 2] += np.asarray(center) - bar_center
    bar = cv2.convertScaleAbs(BAR_IMAGE, alpha=rng.uniform(0.5, 0.95), beta=15)
    cv2.warpAffine(bar, transform, image.shape[1::-1], image, borderMode=cv2.BORDER_TRANSPARENT)
