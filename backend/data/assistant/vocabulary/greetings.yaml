# These count only when the question has nothing else.
hello: |
  你好, 您好, 哈囉, 嗨, 早安, 午安, 晚安, 安安, 在嗎, hello, hi, hey, good morning, good afternoon, good evening, help
thanks: 謝謝, 感謝, 多謝, 謝啦, 感恩, 再見, 掰掰, 拜拜, thanks, thank you, thx, cheers, bye, goodbye
