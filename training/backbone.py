"""MobileNetV2's feature extractor, with batch normalization folded into the convolutions."""

import torch
from torch import nn
from torch.nn import functional

from pretrained import read_convolution_parameters

# One list per stage, of (expansion ratio, output channels, stride) per block.
STAGE_BLOCKS = [
    [(1, 16, 1)],
    [(6, 24, 2), (6, 24, 1)],
    [(6, 32, 2), (6, 32, 1), (6, 32, 1)],
    [(6, 64, 2), (6, 64, 1), (6, 64, 1), (6, 64, 1), (6, 96, 1), (6, 96, 1), (6, 96, 1)],
    [(6, 160, 2), (6, 160, 1), (6, 160, 1), (6, 320, 1)],
]
STAGE_CHANNELS = (16, 24, 32, 96, 320)
STAGE_STRIDES = (2, 4, 8, 16, 32)
# Weight decay drove some channels to zero during pretraining.
ZERO_WEIGHT_THRESHOLD = 1e-3


class SamePaddingConv2d(nn.Conv2d):
    """Convolution with TensorFlow's SAME padding, which is asymmetric at stride 2 on even sizes."""

    def __init__(self, in_channels, out_channels, kernel_size, stride=1, groups=1):
        super().__init__(
            in_channels, out_channels, kernel_size, stride, kernel_size // 2, groups=groups
        )

    def forward(self, features):
        if self.stride[0] == 1:
            return super().forward(features)
        top_padding, left_padding = (int(size) % 2 for size in features.shape[-2:])
        if top_padding and left_padding:
            return super().forward(features)
        padded = functional.pad(features, (left_padding, 1, top_padding, 1))
        return functional.conv2d(padded, self.weight, self.bias, self.stride, groups=self.groups)


class PointwiseConv2d(nn.Conv2d):
    """A 1x1 convolution that trains as a matrix product, twice as fast on channels-last input."""

    def __init__(self, in_channels, out_channels, bias=True):
        super().__init__(in_channels, out_channels, 1, bias=bias)

    def forward(self, features):
        if not torch.is_grad_enabled() or torch.onnx.is_in_onnx_export():
            return super().forward(features)
        pixels = features.permute(0, 2, 3, 1)
        return functional.linear(pixels, self.weight.flatten(1), self.bias).permute(0, 3, 1, 2)


class InvertedResidual(nn.Module):
    def __init__(self, in_channels, expansion_ratio, out_channels, stride):
        super().__init__()
        hidden_channels = in_channels * expansion_ratio
        layers = []
        if expansion_ratio > 1:
            layers += [PointwiseConv2d(in_channels, hidden_channels), nn.ReLU6()]
        layers += [
            SamePaddingConv2d(hidden_channels, hidden_channels, 3, stride, groups=hidden_channels),
            nn.ReLU6(),
            PointwiseConv2d(hidden_channels, out_channels),
        ]
        self.layers = nn.Sequential(*layers)
        self.has_shortcut = stride == 1 and in_channels == out_channels

    def forward(self, features):
        output = self.layers(features)
        return features + output if self.has_shortcut else output


class MobileNetV2(nn.Module):
    """Maps RGB images (NCHW, in [-1, 1]) to a list of feature maps at STAGE_STRIDES.

    Image sizes of 32n + 1 are the fastest, because they need no asymmetric padding.
    """

    def __init__(self):
        super().__init__()
        self.stem = nn.Sequential(SamePaddingConv2d(3, 32, 3, 2), nn.ReLU6())
        self.stages = nn.ModuleList()
        in_channels = 32
        for block_settings in STAGE_BLOCKS:
            blocks = []
            for expansion_ratio, out_channels, stride in block_settings:
                blocks.append(InvertedResidual(in_channels, expansion_ratio, out_channels, stride))
                in_channels = out_channels
            self.stages.append(nn.Sequential(*blocks))

    def forward(self, images):
        features = self.stem(images)
        stage_outputs = []
        for stage in self.stages:
            features = stage(features)
            stage_outputs.append(features)
        return stage_outputs

    def freeze_stages(self, stage_count):
        """Freezes the stem and the first `stage_count` stages, the slowest to backpropagate."""
        self.stem.requires_grad_(False)
        self.stages[:stage_count].requires_grad_(False)

    def build_parameter_groups(self, relative_learning_rate):
        """Returns Adam parameter groups, with each weight's rate proportional to its magnitude.

        Folding batch normalization leaves the layers' magnitudes two orders apart, so no single
        learning rate suits them all. A `relative_learning_rate` of about 0.005 is stable.
        """
        groups = []
        for module in self.modules():
            if isinstance(module, nn.Conv2d) and module.weight.requires_grad:
                magnitudes = module.weight.detach().abs()
                magnitude = magnitudes[magnitudes > ZERO_WEIGHT_THRESHOLD].median().item()
                groups.append({"params": [module.weight], "lr": relative_learning_rate * magnitude})
                groups.append({"params": [module.bias], "lr": relative_learning_rate * 0.2})
        return groups


def load_backbone(weights_name):
    """Returns a MobileNetV2 with the pretrained weights of this name."""
    backbone = MobileNetV2()
    convolutions = [module for module in backbone.modules() if isinstance(module, nn.Conv2d)]
    for convolution, (weight, bias) in zip(convolutions, read_convolution_parameters(weights_name)):
        convolution.load_state_dict({"weight": weight, "bias": bias})
    return backbone
