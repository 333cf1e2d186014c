import type {FoodRow} from '../foodTable';

// prettier-ignore
export const PERSONAL_CARE_GOODS: FoodRow[] = [
  ['soap', 365, 'pantry', null, 'soap', '石鹸|石けん|せっけん|石鹼|ソープ|ハンドソープ|キレイキレイ|ミューズ|カウブランド|soap|hand wash|湯かき'],
  ['bodyWash', 365, 'pantry', null, 'soap', 'ボディソープ|ボディ|ウォッシュ|ビオレ|ダヴ|body wash|shower gel|body cream|body butter|body oil|shea butter|body milk'],
  ['shampoo', 365, 'pantry', null, 'lotion', 'シャンプー|リンス|コンディショナー|トリートメント|パンテーン|ラックス|メリット|いち髪|shampoo|conditioner|アンドハニー|ハニーチェ'],
  ['hairCare', 365, 'pantry', null, 'lotion', 'ヘアケア|ヘア|ヘアー|整髪|ワックス|白髪染め|育毛|ビゲン|椿油|hair care|hair|hairspray|comb|スタイリング|ポマード|寝ぐせ|ブリーチ剤|カーラー|頭皮|髪|styling|pomade|あんず油|ウィッグ|wig'],
  ['bathSalts', 365, 'pantry', null, 'soap', '入浴剤|入浴|バスソルト|バスクリン|バスロマン|バブ|きき湯|バスミルク|バスオイル|バスボム|bath salt|bath|エプソムソルト|湯の花|温泉の素|epsom salt'],
  ['toothpaste', 365, 'pantry', null, 'toothbrush', '歯磨き粉|歯磨|歯みがき|はみがき|クリニカ|クリアクリーン|シュミテクト|システマ|オーラツー|歯周|歯ぐき|toothpaste'],
  ['toothbrush', 365, 'pantry', null, 'toothbrush', '歯ブラシ|はぶらし|歯間|フロス|デンタル|マウスウォッシュ|洗口液|リステリン|モンダミン|入れ歯|ポリデント|toothbrush|floss|mouthwash|dental'],
  ['skinCare', 365, 'pantry', null, 'lotion', '化粧水|乳液|美容液|洗顔|クレンジング|メイク落とし|ローション|スキンケア|スキンミルク|保湿|フェイス|ハンドクリーム|スキンクリーム|アイクリーム|ベビーオイル|ベビーパウダー|ホホバ|馬油|ワセリン|ニベア|キュレル|肌ラボ|ハトムギ化粧水|美白|ピーリング|ナイトクリーム|マッサージ|フットクリーム|コールドクリーム|クリームパック|ぬかパック|泥パック|除毛|脱毛|毛穴|角質|美容|敏感肌|乾燥肌|ニキビ|ハンドミルク|skin care|lotion|moisturizer|toner|serum|face|facial|hand cream|baby oil|baby powder|petroleum jelly|vaseline|シアバター|アルガン|キューティクル|尿素|ハッカ油|ひまし油|スクワラン|セラミド|ヒアルロン|レチノール|スクラブ|オールインワン|ベビークリーム|ベビーミルクローション|モイスチャー|モイスト|ホワイトニング|リンクル|シカクリーム|tea tree|talcum|night cream|eye cream|foot cream|cold cream|cuticle|argan|castor oil|scrub|balm|micellar|moisturizing|aloe gel|アロエクリーム|へちま水|酒粕パック|mineral oil|ジェルクリーム|桃セラ|nipple cream|あせも'],
  ['sunscreen', 365, 'pantry', null, 'lotion', '日焼け止め|日焼止|日やけ止め|ひやけどめ|アネッサ|sunscreen|sunblock|sun cream|UV'],
  ['cosmetics', 365, 'pantry', null, 'lipstick', '化粧品|コスメ|口紅|リップ|リップクリーム|ファンデーション|ファンデ|化粧下地|BBクリーム|マスカラ|アイシャドウ|アイライナー|アイブロウ|コンシーラー|マニキュア|ネイル|除光液|香水|あぶらとり紙|まつげ|チークカラー|メイク用|パウダーパフ|メイクパフ|cosmetic|makeup|lipstick|lip|mascara|foundation|nail|perfume|チーク|ルースパウダー|プレストパウダー|CCクリーム|グロス|ティント|おしろい|ビューラー|フレグランス|blush|eyeliner|eyeshadow|concealer|cologne|gloss|あぶらとり|powder puff|setting powder|pressed powder'],
  ['deodorant', 365, 'pantry', null, 'lotion', '制汗剤|制汗|デオドラント|ギャツビー|deodorant|antiperspirant|エイトフォー|シーブリーズ'],
  ['razor', 365, 'pantry', null, 'scissors', 'カミソリ|剃刀|髭剃り|ひげそり|シェーバー|シェービング|替刃|替え刃|爪切り|毛抜き|razor|shaving|shaver|tweezers'],
  ['cottonSwabs', 365, 'pantry', null, 'bandage', '綿棒|めんぼう|コットン|脱脂綿|耳かき|cotton swab|cotton|swab|q-tip'],
  ['sanitaryProducts', 365, 'pantry', null, 'bandage', '生理用品|生理用|ナプキン|タンポン|ライナー|おりもの|ロリエ|ソフィ|パッド|sanitary pad|sanitary|napkin|tampon'],
  ['diapers', 365, 'pantry', null, 'babyBottle', 'おむつ|紙おむつ|パンパース|メリーズ|ムーニー|マミーポコ|グーン|哺乳瓶|哺乳びん|おしゃぶり|diaper|nappy|baby bottle|授乳|母乳|搾乳|乳首|pacifier'],
  ['masks', 365, 'pantry', null, 'bandage', 'マスク|不織布|mask'],
  ['bandages', 365, 'pantry', null, 'bandage', '絆創膏|ばんそうこう|バンドエイド|キズパワーパッド|包帯|ガーゼ|湿布|サロンパス|冷えピタ|熱さまシート|アイスノン|体温計|氷のう|氷嚢|アイスバッグ|bandage|band-aid|gauze|thermometer|ice pack|ひえぴた'],
  ['disinfectant', 365, 'pantry', null, 'lotion', '消毒液|消毒|除菌|エタノール|アルコールスプレー|アルコールジェル|精製水|うがい|イソジン|disinfectant|sanitizer|rubbing alcohol'],
  ['medicine', 365, 'pantry', null, 'pill', '薬|くすり|ぐすり|医薬品|薬用|目薬|錠|軟膏|葛根湯|正露丸|胃散|バファリン|ロキソニン|パブロン|アレグラ|ビオフェルミン|オロナイン|メンソレータム|ムヒ|かぜ薬|風邪薬|胃腸薬|鎮痛|かゆみ止め|咳止め|medicine|aspirin|ibuprofen|painkiller|pain reliever|ointment|eye drop|cough syrup|pill|トローチ|浣腸|龍角散|点鼻|点眼|漢方|カプセル剤|ルル|ベンザ|ストッパ|キャベジン|ガスター|アリナミン|チョコラBB|バンテリン|フェイタス|ロート|マキロン|ヴェポラッブ|かぜシロップ|せき止め|酔い止め|下痢止め|便秘|水虫|魚の目|うおのめ|オブラート|antacid|tylenol|advil|laxative|antihistamine|allergy|hydrocortisone|lozenge|肝油|浅田飴|南天のど飴|吸い飲み'],
  ['supplements', 365, 'pantry', null, 'pill', 'サプリメント|サプリ|マルチビタミン|supplement|multivitamin|vitamins|fish oil'],
  ['contactLenses', 365, 'pantry', null, 'lotion', 'コンタクトレンズ|コンタクト|メガネ|眼鏡|contact lens|カラコン'],
  ['handWarmers', 365, 'pantry', null, 'package', 'カイロ|ホッカイロ|めぐりズム|湯たんぽ|保冷剤|ドライアイス|hand warmer|アイスリング|あずきのチカラ|冷感|温熱'],
];
