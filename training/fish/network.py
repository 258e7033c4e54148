"""The fish network: a MobileNetV2 encoder and a light U-Net decoder."""

import torch
from torch import nn
from torch.nn import functional

from backbone import STAGE_CHANNELS, PointwiseConv2d, load_backbone

# Output channels. MASK covers the body and the caudal fin, and no other fin. SNOUT and TAIL are
# heatmaps. POSITION runs from 0 at the snout to 1 at the tail. UPRIGHT is 1 over a level fish whose
# back is up, and 0 over one whose belly is.
MASK, SNOUT, TAIL, POSITION, UPRIGHT = range(5)
OUTPUT_CHANNEL_COUNT = 5
DECODER_CHANNEL_COUNT = 4
OUTPUT_STRIDE = 2
# Brings the input of the UPRIGHT head to about unit magnitude.
UPRIGHT_FEATURE_SCALE = 0.2


def build_pointwise_layer(in_channels, out_channels):
    convolution = PointwiseConv2d(in_channels, out_channels, bias=False)
    return nn.Sequential(convolution, nn.BatchNorm2d(out_channels, momentum=0.02), nn.ReLU(True))


def build_spatial_layer(channels, dilation=1):
    convolution = nn.Conv2d(channels, channels, 3, padding=dilation, dilation=dilation, bias=False)
    return nn.Sequential(convolution, nn.BatchNorm2d(channels, momentum=0.02), nn.ReLU(True))


def upsample_features(features, reference):
    size = reference.shape[-2:]
    return functional.interpolate(features, size, mode="bilinear", align_corners=True)


class DecoderStage(nn.Module):
    def __init__(self, in_channels, skip_channels, out_channels):
        super().__init__()
        self.reduction = PointwiseConv2d(in_channels, out_channels, bias=False)
        self.lateral = build_pointwise_layer(skip_channels, out_channels)
        self.fusion = build_spatial_layer(out_channels)

    def forward(self, features, skip_features):
        upsampled = upsample_features(self.reduction(features), skip_features)
        return self.fusion(upsampled + self.lateral(skip_features))


class FishNetwork(nn.Module):
    """Maps RGB images (NCHW, 0 to 255, sides of 32n + 1) to logits at OUTPUT_STRIDE.

    Output pixel (x, y) is centered on input pixel (2x, 2y).
    """

    def __init__(self):
        super().__init__()
        self.backbone = load_backbone("open_images")
        self.bottleneck = build_pointwise_layer(STAGE_CHANNELS[4], 128)
        self.context_layers = nn.ModuleList(
            build_spatial_layer(128, dilation) for dilation in (1, 2)
        )
        self.decoder_stages = nn.ModuleList(
            [
                DecoderStage(128, STAGE_CHANNELS[3], 96),
                DecoderStage(96, STAGE_CHANNELS[2], 48),
                DecoderStage(48, STAGE_CHANNELS[1], 24),
            ]
        )
        self.coarse_head = PointwiseConv2d(24, DECODER_CHANNEL_COUNT)
        self.edge_stage = DecoderStage(24, STAGE_CHANNELS[0], 8)
        self.edge_head = PointwiseConv2d(8, DECODER_CHANNEL_COUNT, bias=False)
        self.upright_head = nn.Sequential(
            nn.Conv2d(96 + STAGE_CHANNELS[3], 32, 3, padding=1), nn.ReLU(), PointwiseConv2d(32, 1)
        )
        with torch.no_grad():
            self.coarse_head.bias.copy_(torch.tensor([-1.5, -4, -4, 0]))

    def forward(self, images):
        edge_features, *skip_features, features = self.backbone(images / 127.5 - 1)
        features = self.bottleneck(features)
        for layer in self.context_layers:
            features = features + layer(features)
        stage_outputs = []
        for stage, skip in zip(self.decoder_stages, reversed(skip_features)):
            features = stage(features, skip)
            stage_outputs.append(features)
        coarse_logits = upsample_features(self.coarse_head(features), edge_features)
        logits = coarse_logits + self.edge_head(self.edge_stage(features, edge_features))
        upright_features = torch.cat([stage_outputs[0], skip_features[-1]], dim=1)
        upright_logits = self.upright_head(UPRIGHT_FEATURE_SCALE * upright_features)
        return torch.cat([logits, upsample_features(upright_logits, edge_features)], dim=1)


def load_network(checkpoint_path):
    network = FishNetwork()
    network.load_state_dict(torch.load(checkpoint_path))
    return network
