"""One RapidOCR instance for each bundled model that we use. A model loads on first use."""

from collections.abc import Callable
from functools import cache
from typing import Any

import cv2
from django.conf import settings
from rapidocr import RapidOCR

from samaan.bills.ocr.boxes import Pixels

# The result's type depends on the enabled stage, which RapidOCR's annotations do not express.
Engine = Callable[[Pixels], Any]

CROP_HEIGHT = 48

# The models already use BILL_OCR_THREAD_COUNT threads.
cv2.setNumThreads(1)


def create_engine(stage: str, thread_count: int, parameters: dict[str, Any]) -> Engine:
    return RapidOCR(
        params={
            "Global.use_det": stage == "det",
            "Global.use_cls": False,
            "Global.use_rec": stage == "rec",
            "Global.use_preprocess_img": False,
            "Global.log_level": "error",
            "EngineConfig.onnxruntime.intra_op_num_threads": thread_count,
            "EngineConfig.onnxruntime.enable_cpu_mem_arena": True,
            **parameters,
        }
    )


@cache
def get_detector() -> Engine:
    # The caller chooses the scale; limit_side_len would otherwise enlarge the image to 736 px.
    parameters = {"Det.limit_side_len": 32, "Det.thresh": 0.2, "Det.box_thresh": 0.22}
    return create_engine("det", settings.BILL_OCR_THREAD_COUNT, parameters)


@cache
def get_recognizer() -> Engine:
    # Crops run in parallel, one a thread. The default shape would pad each to 320 px.
    parameters = {"Global.return_word_box": True, "Rec.rec_img_shape": [3, CROP_HEIGHT, 32]}
    return create_engine("rec", 1, parameters)
